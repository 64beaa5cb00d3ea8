import type { Product } from './schemas';

/** "ZYN Cool Mint" */
export const productName = ({ brand, name }: Pick<Product, 'brand' | 'name'>) => `${brand} ${name}`;

/** "ZYN Cool Mint · 6 mg" */
export const productLabel = (product: Pick<Product, 'brand' | 'name' | 'strengthMg'>) =>
  `${productName(product)} · ${product.strengthMg} mg`;
