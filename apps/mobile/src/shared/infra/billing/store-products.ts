import { PRODUCT_IDS, type ProductId } from '@/core/ports/billing';

export function toStoreProductId(productId: ProductId): string {
  return `app.utterpost.${productId}`;
}

export const STORE_PRODUCT_IDS = PRODUCT_IDS.map(toStoreProductId);

export function toProductId(storeProductId: string): ProductId | null {
  return PRODUCT_IDS.find((id) => toStoreProductId(id) === storeProductId) ?? null;
}

export function getStoreProduct<Product extends { id: string }>(
  products: Product[],
  productId: ProductId,
): Product {
  const storeProductId = toStoreProductId(productId);
  const product = products.find(({ id }) => id === storeProductId);
  if (!product) {
    throw new Error(`the store returned no product with id ${storeProductId}`);
  }
  return product;
}
