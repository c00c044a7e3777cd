/** HTML that is safe to print. Plain strings are not, and are escaped wherever they are placed. */
export type Markup = { html: string };

type Content = Markup | Markup[] | string | number | null | false;

/** A template tag: markup`<td>${note}</td>`. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  let html = parts[0];
  contents.forEach((content, index) => {
    html += render(content) + parts[index + 1];
  });
  return { html };
}

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function render(content: Content): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(render).join('');
  if (typeof content === 'object') return content.html;
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
