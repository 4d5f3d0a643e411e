export function getChannels(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(
    index => parseInt(hexColor.slice(index, index + 2), 16) / 255,
  );
  return { red, green, blue };
}

/** Relative luminance and contrast as WCAG 2 defines them. */
function getLuminance(hexColor: string): number {
  const linearize = (value: number) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  const { red, green, blue } = getChannels(hexColor);
  return (
    0.2126 * linearize(red) +
    0.7152 * linearize(green) +
    0.0722 * linearize(blue)
  );
}

export function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
