import { readNumber } from '../typed-number';
import { productName } from './label';
import type { Product } from './schemas';

type Described = Pick<Product, 'brand' | 'name' | 'strengthMg'>;

/** Drops case and accents, so that "rape" finds "Rapé". */
export const foldText = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’·]/g, '')
    .replaceAll('ø', 'o');

type Searchable = Described & { flavour: string };

/** Folding is most of a search, and each search goes through the same products. */
const descriptions = new WeakMap<Searchable, string>();

function describe(product: Searchable) {
  const text = descriptions.get(product) ?? foldText(`${productName(product)} ${product.flavour}`);
  descriptions.set(product, text);
  return text;
}

/** Every word must be in the brand, name or flavour, or be the strength: "zyn mint 6mg". */
export function matchesSearch(text: string): (product: Searchable) => boolean {
  const words = foldText(text)
    .replace(/(\d) ?mg?\b/g, '$1')
    .split(/\s+/)
    .map((word) => ({ word, strengthMg: readNumber(word) }));
  return (product) => {
    const described = describe(product);
    return words.every(({ word, strengthMg }) =>
      Number.isNaN(strengthMg)
        ? described.includes(word)
        : strengthMg === product.strengthMg || described.split(/\W/).includes(word),
    );
  };
}

const identityOf = (product: Described) => foldText(productName(product)).replace(/[\s!.-]/g, '');

/** "On Coolmint" is "on! Cool Mint" when the strengths agree. */
export const isSameProduct = (a: Described, b: Described) =>
  a.strengthMg === b.strengthMg && identityOf(a) === identityOf(b);
