/** The side of the square that the mark is drawn in. */
export const CANVAS = 1024;

const CORAL = "#FF6B6B";
export const WHITE = "#FFFFFF";

const BOW_LOOP = "M500 338C478 258 420 176 350 176C302 176 276 212 276 248C276 314 372 338 500 338Z";

/** What is cut out of the box: a ticked list, or at the size of a browser tab just the tick. */
const CUT_OUTS = {
  list: `
    <path d="M322 606l34 34 64-72M322 748l34 34 64-72" stroke-width="38"/>
    <path d="M500 608H702M500 750H636" stroke-width="44"/>`,
  tick: `<path d="M398 678l80 80 152-160" stroke-width="76"/>`,
};

export interface MarkOptions {
  colour: string;
  /** 1 nearly fills the canvas. */
  scale: number;
  cutOut?: keyof typeof CUT_OUTS;
}

/** A present with its lid lifting, whose box is a list. */
export function giftMark({ colour, scale, cutOut = "list" }: MarkOptions): string {
  const centre = CANVAS / 2;
  return `
    <mask id="box">
      <rect width="${CANVAS}" height="${CANVAS}" fill="white"/>
      <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">${CUT_OUTS[cutOut]}</g>
    </mask>
    <g fill="${colour}" transform="translate(${centre} ${centre}) scale(${scale}) translate(-${centre} -${centre})">
      <g transform="translate(0 -22) rotate(-6 ${centre} 420)">
        <g fill="none" stroke="${colour}" stroke-width="52" stroke-linejoin="round">
          <path d="${BOW_LOOP}"/>
          <path d="${BOW_LOOP}" transform="translate(${CANVAS} 0) scale(-1 1)"/>
        </g>
        <rect x="176" y="326" width="672" height="128" rx="44"/>
      </g>
      <path mask="url(#box)" d="M252 492H772a20 20 0 0 1 20 20V796a84 84 0 0 1-84 84H316a84 84 0 0 1-84-84V512a20 20 0 0 1 20-20Z"/>
    </g>`;
}

/** The coral ground, lit from the top left. */
export function coralGround(cornerRadius = 0): string {
  return `
    <linearGradient id="ground" x1="0" y1="0" x2="0.7" y2="1">
      <stop offset="0" stop-color="#FF8272"/><stop offset="0.5" stop-color="${CORAL}"/><stop offset="1" stop-color="#EE5160"/>
    </linearGradient>
    <rect width="${CANVAS}" height="${CANVAS}" rx="${cornerRadius}" fill="url(#ground)"/>`;
}
