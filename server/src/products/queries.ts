import type { OwnProduct } from '@pouch/shared/products/schemas';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { products, userProducts } from './tables';

export async function readOwnProducts({ db }: Context, userId: string): Promise<OwnProduct[]> {
  const rows = await db
    .select({ product: products, own: userProducts })
    .from(userProducts)
    .innerJoin(products, eq(products.id, userProducts.productId))
    .where(eq(userProducts.userId, userId))
    .orderBy(products.brand, products.name, products.strengthMg);
  return rows.map(({ product, own: { pricePerCan, pouchesPerCan, currency } }) => ({
    ...product,
    price:
      pricePerCan && pouchesPerCan && currency ? { pricePerCan, pouchesPerCan, currency } : null,
  }));
}
