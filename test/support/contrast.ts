function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function parseHexColor(hexColor) {
  return hexColor.match(/\w\w/g).map(digits => parseInt(digits, 16));
}

/** The WCAG contrast ratio of two `[red, green, blue]` colors. */
export function getContrastRatio(first, second) {
  const [darker, lighter] = [first, second]
    .map(getLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}
