import { ed25519, x25519 } from '@noble/curves/ed25519.js'

// noble builds its tables during the first signature and the first verification of each launch,
// and blocks the thread while it does. A window of 4 bits instead of 6 about halves that time and
// makes each signature a little slower. This call only sets the size.
ed25519.Point.BASE.precompute(4)

export { ed25519, x25519 }
