/** `tone` names a palette color that also has a `<tone>Container` color. */
export const KIND_APPEARANCES = {
  school: { icon: 'school', tone: 'primary' },
  class: { icon: 'people', tone: 'secondary' },
  center: { icon: 'heart-circle', tone: 'tertiary' },
};
