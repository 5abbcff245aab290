import { encode } from 'uqr'

/** In modules, as ISO/IEC 18004 requires. */
const QUIET_ZONE_WIDTH = 4

interface QrPath {
  /** An SVG path with one square for each dark module. */
  path: string
  /** The width and height, quiet zone included. */
  size: number
}

export function createQrPath(text: string, moduleSize: number): QrPath {
  const { data: rows, size: moduleCount } = encode(text, { ecc: 'M', border: QUIET_ZONE_WIDTH })
  const square = `h${moduleSize}v${moduleSize}h-${moduleSize}z`
  const squares = rows.flatMap((row, rowIndex) =>
    row.map((isDark, columnIndex) =>
      isDark ? `M${columnIndex * moduleSize} ${rowIndex * moduleSize}${square}` : '',
    ),
  )
  return { path: squares.join(''), size: moduleCount * moduleSize }
}
