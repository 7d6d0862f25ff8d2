/** Caches its results, since Intl is slow on phones and lists ask for the same values again and again. */
export function cachedFormat<Format extends { format(value: number): string }>(create: () => Format, scale = 1) {
  let format: Format | undefined;
  const texts = new Map<number, string>();
  return (value: number): string => {
    let text = texts.get(value);
    if (text === undefined) texts.set(value, (text = (format ??= create()).format(value * scale)));
    return text;
  };
}
