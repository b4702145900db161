/** Runs task(handle), and closes the file reader or writer whether or not task succeeds. */
export async function withHandle(handle, task) {
  try {
    return await task(handle);
  } finally {
    await handle.close();
  }
}
