/** The icon of each field type, in the order in which the module editor offers the types. */
export const FIELD_TYPE_ICONS = {
  scale: 'tune-variant',
  boolean: 'check-circle-outline',
  number: 'numeric',
  choice: 'radiobox-marked',
  multichoice: 'format-list-checks',
  duration: 'timer-outline',
  time: 'clock-outline',
  text: 'text',
};
