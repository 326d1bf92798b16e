export { default as PenLoop } from './pen-loop.svg';
export { default as StampRings } from './stamp-rings.svg';
export { default as WireClip } from './wire-clip.svg';
