/** Runs the form's final write. The form stores no draft meanwhile, and resumes on failure. */
export async function closeForm(store, write) {
  store.setState({ isClosing: true });
  try {
    await write();
  } catch (error) {
    store.setState({ isClosing: false });
    throw error;
  }
}
