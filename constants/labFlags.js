/** The icon and color of each result of getLabFlag. Its label is t(`labs.flags.${flag}`). */
export const LAB_FLAG_STYLES = {
  above: { icon: 'arrow-up', color: 'amber' },
  below: { icon: 'arrow-down', color: 'amber' },
  inside: { icon: 'check', color: 'green' },
};
