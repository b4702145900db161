const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * The only way to create markup. It escapes each interpolated value that is not itself a result
 * of html, concatenates arrays, and omits null, undefined and false.
 */
export function html(literals, ...values) {
  return new Markup(
    values.reduce(
      (source, value, index) => source + renderValue(value) + literals[index + 1],
      literals[0],
    ),
  );
}
