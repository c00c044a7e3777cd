export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

type OptionalText = string | null | undefined | false;

export function withoutBlanks(parts: OptionalText[]): string[] {
  return parts.filter((part): part is string => Boolean(part));
}

export function dotted(...parts: OptionalText[]): string {
  return withoutBlanks(parts).join(' · ');
}
