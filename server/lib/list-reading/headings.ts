/** What the words above a column, or above a whole list, mean. */
import { asSearchable } from "@shared/input/text";

/** `name` and `description` are the title only where no column is more plainly one. */
const WORDS_OF = {
  title:
    "title,item,items,item name,wish,wishes,gift,gifts,gift idea,gift ideas,gift name,idea,ideas,present,presents,product,product name,product title,what,titel,artikel,wunsch,geschenk,produkt,titre,article,cadeau,produit,titulo,articulo,regalo,producto,wens",
  name: "name,nom,nombre,naam,nome",
  description: "description,item description,beschreibung,descripcion,omschrijving",
  price: "price,prices,cost,budget,how much,preis,prix,precio,prijs,prezzo,pris,cena",
  link: "link,links,url,hyperlink,website,web address,lien,enlace",
  note: "note,notes,comment,comments,details,remarks,notiz,notizen,bemerkung,kommentar,remarque,nota,notas,opmerking",
  quantity: "quantity,qty,how many,anzahl,menge,quantite,cantidad,aantal",
  shownTo: "shown to,who sees it,visibility,visible to",
  private: "private,hidden",
  // Who gives what must not reach a wish's note, which its owner reads.
  ignored:
    "#,no,nr,id,row,status,done,claimed,claimer,bought,purchased,purchaser,reserved,taken,buyer,giver,given,who,wrapped,ordered,gekauft,reserviert",
};

export type Role = keyof typeof WORDS_OF;

const ROLE_OF = new Map(
  Object.entries(WORDS_OF).flatMap(([role, words]) => words.split(",").map((word) => [word, role as Role])),
);
const LONGEST_HEADING = 40;
const ABOUT_GIVERS = /\b(?:claimed|bought|purchased|reserved|taken|given|buying|getting|giving)\b/;
// "Approx price", "Product link", "Link to buy" and "Price in euros".
const QUALIFIED =
  /^(?:(?:approx|approximate|est|estimated|rough|unit|max|item|product|shop|store|web|other|extra) )?(price|cost|link|url|notes?)(?: (?:range|each|to \w+|in \w+|usd|eur|gbp))?$/;

export function roleOf(cell: string): Role | undefined {
  if (cell.length > LONGEST_HEADING) return undefined;
  const words = asSearchable(cell.replace(/(?<=[a-z])(?=[A-Z])/g, " "))
    .replace(/\(.*\)|\[.*\]/, "")
    .replace(/[\s_.:?*"'£$€/\u200b-]+/g, " ")
    .trim();
  const role = ROLE_OF.get(words) ?? ROLE_OF.get(QUALIFIED.exec(words)?.[1] ?? "");
  return role ?? (ABOUT_GIVERS.test(words) ? "ignored" : undefined);
}

export const TITLE_ROLES: (Role | undefined)[] = ["title", "name", "description"];

/** Two known words, or one that names the wishes among words without a figure or a link. */
export function isHeading(cells: string[]): boolean {
  const filled = cells.filter((cell) => cell.trim() !== "");
  if (filled.some((cell) => /:\/\/|^\W*\d/.test(cell))) return false;
  const roles = filled.map(roleOf).filter((role) => role && role !== "ignored");
  return roles.length >= 2 || roles.some((role) => TITLE_ROLES.includes(role) || role === "link");
}

const LIST_TITLE =
  /\b(?:wish ?list|(?:gift|christmas|xmas|birthday|wedding|my) (?:list|ideas|wishes))(?: for \w+)?[\s\d!.:🎄🎁]*$|^(?:christmas|xmas|birthday) \d{4}$|^wunsch(?:liste|zettel)/iu;

/** Such as "Ann's wish list" or "Christmas 2026". */
export const isListTitle = (line: string): boolean => LIST_TITLE.test(line.slice(0, 100));

export const isTotal = (title: string): boolean =>
  /^(?:(?:grand |sub ?)?total|sum|summe|gesamt):?$/i.test(title);
