const shadow = (radius: number): string =>
  `<ellipse cx="200" cy="328" rx="${radius}" ry="12" opacity="0.1"/>`;

/** Product pictures for the demo's wishes: a ground colour, and shapes on a 400 by 400 canvas. */
export const SAMPLE_PHOTOS = {
  teapot: [
    "#E8F1EC",
    `${shadow(110)}
    <path d="M284 182c78-20 74 104-8 102" fill="none" stroke="#1F6F66" stroke-width="18"/>
    <path d="M122 286c-48-10-42-74-80-118l32-6c16 20 22 50 52 54z" fill="#1F6F66"/>
    <path d="M140 324c-62-54-46-176 60-176s122 122 60 176z" fill="#2A8C80"/>
    <path d="M150 156c10-40 90-40 100 0z" fill="#1F6F66"/><circle cx="200" cy="116" r="14" fill="#D9A441"/>
    <path d="M104 240q96 30 192 0v18q-96 30-192 0z" fill="#F6EBD3"/>
    <path d="M130 214q8-26 30-36" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round" opacity="0.4"/>`,
  ],
  headphones: [
    "#F7E9DC",
    `${shadow(110)}
    <path d="M96 230v-40a104 104 0 0 1 208 0v40" fill="none" stroke="#2F3A4A" stroke-width="20"/>
    <path d="M130 116a102 102 0 0 1 140 0" fill="none" stroke="#B5733F" stroke-width="30" stroke-linecap="round"/>
    <g fill="#2F3A4A"><rect x="72" y="212" width="60" height="98" rx="28"/><rect x="268" y="212" width="60" height="98" rx="28"/></g>
    <g fill="#B5733F"><rect x="112" y="198" width="40" height="124" rx="20"/><rect x="248" y="198" width="40" height="124" rx="20"/></g>`,
  ],
  plant: [
    "#F3F0E2",
    `${shadow(76)}
    <path d="M200 240c-84-10-116-62-112-112 58 2 104 42 112 112z" fill="#4E9A5B"/>
    <path d="M200 240c84-10 116-62 112-112-58 2-104 42-112 112z" fill="#63B06C"/>
    <path d="M200 240c-50-56-46-128 0-180 46 52 50 124 0 180z" fill="#2F7D4A"/>
    <path d="M200 236V110" stroke="#A9D8A4" stroke-width="4" stroke-linecap="round"/>
    <path d="M144 250h112l-14 78h-84z" fill="#C96F4A"/><rect x="134" y="230" width="132" height="28" rx="6" fill="#DB8259"/>`,
  ],
  bicycle: [
    "#E3EFFA",
    `${shadow(160)}
    <g fill="#fff" fill-opacity="0.6" stroke="#2F3A4A" stroke-width="14"><circle cx="108" cy="260" r="60"/><circle cx="292" cy="260" r="60"/></g>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round" stroke-width="13">
      <path d="M108 260l54-82h104l-76 82zM190 260l-36-106M292 260l-38-128" stroke="#E04F4F"/>
      <path d="M132 148h46M254 130l-4-16h34" stroke="#2F3A4A" stroke-width="16"/>
    </g><circle cx="190" cy="260" r="15" fill="#2F3A4A"/>`,
  ],
  rocket: [
    "#26335A",
    `<g fill="#F8E7A1"><circle cx="70" cy="90" r="5"/><circle cx="150" cy="56" r="3"/><circle cx="336" cy="250" r="5"/><circle cx="280" cy="340" r="3"/><circle cx="52" cy="200" r="3"/></g>
    <g transform="rotate(35 200 200)">
      <path d="M174 280q26 130 52 0z" fill="#F6B93B"/>
      <path d="M154 206l-42 52v44l54-32h68l54 32v-44l-42-52z" fill="#E04F4F"/>
      <path d="M200 46c62 58 62 160 36 238h-72c-26-78-26-180 36-238z" fill="#F4F6FA"/>
      <path d="M200 46q27 26 38 62h-76q11-36 38-62z" fill="#E04F4F"/>
      <circle cx="200" cy="166" r="24" fill="#6FC3E8" stroke="#26335A" stroke-width="7"/>
    </g>`,
  ],
} satisfies Record<string, [ground: string, shapes: string]>;

export type PhotoName = keyof typeof SAMPLE_PHOTOS;
