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
  pan: [
    "#FBEFD5",
    `<g transform="rotate(-38 200 200)">
      <rect x="250" y="183" width="136" height="34" rx="17" fill="#2F3A4A"/><circle cx="368" cy="200" r="7" fill="#FBEFD5"/>
      <circle cx="160" cy="200" r="116" fill="#2F3A4A"/><circle cx="160" cy="200" r="96" fill="#465366"/>
      <path d="M104 190c0-44 52-62 84-40s44 60 14 88-98 14-98-48z" fill="#fff"/><circle cx="160" cy="198" r="26" fill="#F6B93B"/>
    </g>`,
  ],
  paints: [
    "#EFE8FA",
    `<g transform="rotate(-8 200 200)">
      <rect x="56" y="92" width="288" height="176" rx="22" fill="#fff"/>
      ${["#E04F4F", "#F28C38", "#F6C945", "#63B06C", "#2A8C80", "#4A90D9", "#7B5CC4", "#E57FB0"]
        .map(
          (colour, nth) =>
            `<circle cx="${101 + (nth % 4) * 66}" cy="${nth < 4 ? 144 : 216}" r="26" fill="${colour}"/>`,
        )
        .join("")}
      <path d="M76 306h190" stroke="#B5733F" stroke-width="14" stroke-linecap="round"/>
      <path d="M262 296q44-16 76 10-32 26-76 10z" fill="#4A90D9"/>
    </g>`,
  ],
  sharks: [
    "#FDE9E0",
    `${shadow(110)}
    <rect x="100" y="66" width="204" height="260" rx="12" fill="#2E7FC1"/><path d="M112 66h14v260h-14q-12 0-12-12V78q0-12 12-12z" fill="#1D5C94"/>
    <path d="M160 110h112M184 136h64" stroke="#fff" stroke-width="12" stroke-linecap="round"/>
    <path d="M172 262q16-76 84-88-16 44 6 88z" fill="#E6EDF3"/>
    <path d="M126 258q22-18 44 0t45 0 45 0 44 0v56q0 12-12 12H126z" fill="#6FC3E8"/>`,
  ],
  skates: [
    "#DFF4F1",
    `${shadow(120)}
    <path d="M104 76h100v84q4 22 50 30t54 62H100q-8-40 6-80z" fill="#F0779B"/>
    <path d="M176 110h30M176 136h30M182 166l26-8" stroke="#fff" stroke-width="8" stroke-linecap="round"/>
    <rect x="94" y="246" width="220" height="20" rx="10" fill="#fff"/>
    <g fill="#fff" stroke="#F6B93B" stroke-width="20"><circle cx="140" cy="298" r="20"/><circle cx="266" cy="298" r="20"/></g>`,
  ],
  eggcups: [
    "#FCF1DE",
    `${shadow(140)}
    ${[128, 272]
      .map(
        (x) => `<g transform="translate(${x})"><ellipse cy="180" rx="46" ry="64" fill="#E3B183"/>
        <path d="M-56 196h112q0 68-42 86v22l26 22h-80l26-22v-22q-42-18-42-86z" fill="#3F7CC4"/>
        <path d="M-53 222h106" stroke="#fff" stroke-width="10"/></g>`,
      )
      .join("")}`,
  ],
  apron: [
    "#FBE9E7",
    `<g fill="none" stroke="#B5733F" stroke-width="9" stroke-linecap="round"><path d="M162 120c-6-86 82-86 76 0M116 200q-52 8-54 66M284 200q52 8 54 66"/></g>
    <path d="M154 112h92q2 70 42 82v132q0 16-16 16H128q-16 0-16-16V194q40-12 42-82z" fill="#6E9B72"/>
    <path d="M158 236h84v38q0 20-20 20h-44q-20 0-20-20z" fill="#527D58"/>`,
  ],
} satisfies Record<string, [ground: string, shapes: string]>;

export type PhotoName = keyof typeof SAMPLE_PHOTOS;
