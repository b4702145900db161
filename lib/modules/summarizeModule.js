/** Returns the field type's name, with the unit when there is one: "Number · kg". */
export function summarizeModule({ fieldType, unit }, t) {
  const typeName = t(`setup.fieldTypes.${fieldType}.name`);
  return unit ? `${typeName} · ${unit}` : typeName;
}
