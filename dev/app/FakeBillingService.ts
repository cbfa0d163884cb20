import type { BillingService } from '@treadcast/mobile/src/services/billing/types';
import type { AxiosInstance } from 'axios';
import { activeProofSchema, productListSchema, storeResultSchema } from '../billing/storeProtocol';

/** A client of the dev server's FakeStore, whose controls set each outcome. */
export class FakeBillingService implements BillingService {
  constructor(private readonly http: AxiosInstance) {}

  async getProducts() {
    const { data } = await this.http.get('/dev/store/products');
    return productListSchema.parse(data).products;
  }

  async purchase(productId: string) {
    const { data } = await this.http.post('/dev/store/purchase', { productId });
    return storeResultSchema.parse(data);
  }

  async restore() {
    const { data } = await this.http.post('/dev/store/restore');
    return storeResultSchema.parse(data);
  }

  async entitlement() {
    const { data } = await this.http.get('/dev/store/proof');
    return activeProofSchema.parse(data).proof;
  }
}
