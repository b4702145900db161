import { Alert } from 'react-native';

const isCancelButton = (button) => button.style === 'cancel';

export const dialogs = {
  choose: ({ title, message, buttons }) =>
    new Promise((resolve) => {
      // Android ignores style, and shows the last button as the confirming one.
      const orderedButtons = [
        ...buttons.filter(isCancelButton),
        ...buttons.filter((button) => !isCancelButton(button)),
      ];
      Alert.alert(
        title,
        message,
        orderedButtons.map(({ id, label, style }) => ({
          text: label,
          style,
          onPress: () => resolve(id),
        })),
        { cancelable: true, onDismiss: () => resolve(null) },
      );
    }),
};
