import type { ClaimInput, WishInput } from "@shared/api";
import type { PhotoName } from "../artwork/sample-photos";

export type Giver = "maya" | "tom" | "rose" | "jack" | "priya" | "daniel";
export type ListOwner = Giver | "lily" | "ben";

export interface SampleClaim extends Partial<ClaimInput> {
  by: Giver;
  purchased?: true;
  /** Gives it together with them. */
  joinedBy?: Giver;
}

export interface SampleWish extends WishInput {
  photo?: PhotoName;
  claim?: SampleClaim;
  /** What its owner changes once it is claimed, which the claimer hears of. */
  laterChange?: Partial<WishInput>;
  received?: true;
}

const shop = (page: string): string => `https://shop.example.test/${page}`;

export const SAMPLE_ABOUT: Partial<Record<Giver, string>> = {
  maya: "Size 12, shoes 6. Loves green.",
  rose: "Anything for the garden. No more scarves, thank you.",
};

export const SAMPLE_WISHES: Record<ListOwner, SampleWish[]> = {
  maya: [
    {
      title: "Wireless headphones",
      priceText: "about £80",
      url: shop("over-ear-headphones"),
      note: "Over-ear, for the train.",
      photo: "headphones",
      claim: { by: "tom", purchased: true, paid: "£74" },
    },
    { title: "A pottery class", priceText: "£45", note: "Any Saturday. Even better if you come too." },
    {
      title: "Linen apron",
      priceText: "£28",
      url: shop("linen-apron"),
      photo: "apron",
      claim: { by: "rose" },
    },
    { title: "Dark chocolate with sea salt", claim: { by: "priya", anonymous: true } },
    { title: "Wool walking socks", priceText: "£15", note: "Size 6, any colour but grey." },
    { title: "A weekend in Lisbon", note: "One day.", groupIds: [] },
    { title: "Silver earrings", priceText: "£32", claim: { by: "tom", purchased: true }, received: true },
  ],
  tom: [
    {
      title: "Cast-iron frying pan",
      priceText: "£40",
      url: shop("skillet-28"),
      photo: "pan",
      claim: { by: "maya" },
      laterChange: { note: "The 28 cm one." },
    },
    { title: "Bike lights", priceText: "£25", note: "Rechargeable.", claim: { by: "jack", anonymous: true } },
    { title: "Tickets to any jazz night", note: "I'll sort out the babysitter." },
    { title: "Coffee beans", priceText: "£10 to £15", note: "Whole, medium roast.", quantity: null },
    // With these the list is long enough for search and Price.
    { title: "Bread knife", priceText: "£32" },
    { title: "Merino running top", priceText: "£45", note: "Large, not black." },
    { title: "Guitar strings", priceText: "£8", quantity: 3 },
    { title: "Chilli seeds", priceText: "£4" },
    { title: "A good umbrella", priceText: "£25" },
    { title: "Cryptic crossword book", priceText: "£9" },
    { title: "Camping stove", priceText: "£55", url: shop("camping-stove") },
    { title: "Slippers", priceText: "£20", note: "Size 10." },
    { title: "Cycling atlas", priceText: "£19", claim: { by: "maya", purchased: true }, received: true },
  ],
  rose: [
    {
      title: "Stoneware teapot",
      priceText: "£34",
      url: shop("stoneware-teapot"),
      note: "The green one. Mine has lost its lid.",
      photo: "teapot",
      claim: { by: "jack" },
    },
    { title: "A plant for the kitchen window", priceText: "under £20", photo: "plant" },
    {
      title: "Photo book of the grandchildren",
      priceText: "£30",
      claim: { by: "maya", purchased: true, paid: "£27.50" },
    },
    { title: "Gardening gloves", priceText: "£12", note: "Medium.", claim: { by: "tom", anonymous: true } },
    { title: "1,000-piece jigsaw", priceText: "£16", url: shop("harbour-jigsaw"), note: "Not too much sky." },
    {
      title: "Blue egg cups",
      priceText: "£6",
      quantity: 4,
      photo: "eggcups",
      claim: { by: "tom", count: 2 },
    },
    { title: "Lavender hand cream", priceText: "£8" },
    { title: "Theatre tickets", priceText: "£60", claim: { by: "maya", open: true, joinedBy: "tom" } },
  ],
  // Short enough to be nudged.
  jack: [{ title: "Climbing chalk bag", priceText: "£18", url: shop("chalk-bag") }],
  lily: [
    {
      title: "A red bicycle",
      priceText: "£140",
      note: "20-inch wheels. Second-hand is fine.",
      photo: "bicycle",
      claim: { by: "rose", joinedBy: "jack", open: true, note: "£35 each, if four of us join." },
    },
    {
      title: "Watercolour set",
      priceText: "£14",
      url: shop("watercolours"),
      photo: "paints",
      claim: { by: "jack", anonymous: true },
    },
    { title: "A big book about sharks", priceText: "£12", photo: "sharks", claim: { by: "maya" } },
    { title: "Roller skates", priceText: "£35", note: "Size 1, adjustable.", photo: "skates" },
    { title: "Glow-in-the-dark stars", priceText: "£6", claim: { by: "maya", purchased: true } },
  ],
  ben: [
    { title: "Wooden rocket", priceText: "£22", url: shop("wooden-rocket"), photo: "rocket" },
    { title: "Dinosaur pyjamas", priceText: "£15", note: "Age 5 to 6.", claim: { by: "rose" } },
    { title: "Magnetic building tiles", priceText: "£30" },
  ],
  priya: [
    {
      title: "Fountain pen ink",
      priceText: "£9",
      note: "Teal, please.",
      claim: { by: "maya", anonymous: true },
    },
    { title: "Loose-leaf jasmine tea", priceText: "£7", url: shop("jasmine-tea") },
    { title: "Dotted notebook, A5", priceText: "£14" },
  ],
  daniel: [
    { title: "Hot sauce sampler", priceText: "£15", claim: { by: "priya" } },
    { title: "A card game for two", priceText: "£12" },
    { title: "Insulated mug", priceText: "£18", url: shop("insulated-mug") },
  ],
};
