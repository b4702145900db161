export function createDialogAuthenticator({ authenticator, dialogs }) {
  return {
    ...authenticator,
    async authenticate({ message, cancelLabel }) {
      const result = await dialogs.choose({
        title: message,
        message: 'A phone asks for a fingerprint, face or passcode here.',
        buttons: [
          { id: 'success', label: 'Recognised' },
          { id: 'failed', label: 'Not recognised' },
          { id: 'cancelled', label: cancelLabel, style: 'cancel' },
        ],
      });
      return result ?? 'cancelled';
    },
  };
}

export async function showDueNotifications({ notifier, dialogs }) {
  for (const { title, body } of notifier.deliverDue()) {
    const buttons = [
      { id: 'open', label: 'Tap notification' },
      { id: 'dismiss', label: 'Dismiss', style: 'cancel' },
    ];
    const choice = await dialogs.choose({ title, message: body, buttons });
    if (choice === 'open') notifier.tapNotification();
  }
}
