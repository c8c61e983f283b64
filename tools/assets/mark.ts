import { readFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { DOMParser, type Element } from '@xmldom/xmldom';
import { PNG } from 'pngjs';

const MARK_PATH = 'branding/mark.svg';

/** The side of the mark's square view box. */
export const MARK_SIZE = 100;

export interface Mark {
  background: string;
  cornerRadius: number;
  shapes: { fill: string; path: string }[];
}

/** File contents by path from the repository root. */
export type GeneratedFiles = Record<string, string | Buffer>;

function getAttribute(element: Element, name: string): string {
  const value = element.getAttribute(name);
  if (!value) {
    throw new Error(`${MARK_PATH}: <${element.tagName}> has no "${name}"`);
  }
  return value;
}

/** The file must hold one background <rect> and filled <path> elements. */
export function readMark(): Mark {
  const document = new DOMParser().parseFromString(
    readFileSync(MARK_PATH, 'utf8'),
    'image/svg+xml',
  );
  const [tile] = document.getElementsByTagName('rect');
  return {
    background: getAttribute(tile, 'fill'),
    cornerRadius: Number(getAttribute(tile, 'rx')),
    shapes: [...document.getElementsByTagName('path')].map(element => ({
      fill: getAttribute(element, 'fill'),
      path: getAttribute(element, 'd'),
    })),
  };
}

export function renderPng(mark: Mark, pixelSize: number): Buffer {
  const paths = mark.shapes.map(
    ({ fill, path }) => `<path fill="${fill}" d="${path}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
    <rect width="100%" height="100%" rx="${mark.cornerRadius}" fill="${mark.background}"/>
    ${paths.join('')}
  </svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelSize },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

export function removeAlphaChannel(png: Buffer): Buffer {
  const rgbColorType = 2;
  return PNG.sync.write(PNG.sync.read(png), { colorType: rgbColorType });
}

export function formatJson(value: object): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}
