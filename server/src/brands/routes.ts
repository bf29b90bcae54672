import { brandEndpoints } from '@yonkoma/domain/brands/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { deleteBrand } from './deletion';
import { findBrands, getBrandDetail } from './repository';
import { createBrand, createProduct, deleteProduct, updateBrand, updateProduct } from './service';

export function registerBrandRoutes(app: FastifyInstance, { database, clock }: Dependencies): void {
  addRoute(app, brandEndpoints.list, async ({ params }) => ({
    items: await findBrands(database, params.id),
    nextCursor: null,
  }));
  addRoute(app, brandEndpoints.get, ({ params }) => getBrandDetail(database, params.id));
  addRoute(app, brandEndpoints.create, ({ body, actor }) =>
    database
      .transaction()
      .execute((transaction) => createBrand(transaction, body, actor, clock.now())),
  );
  addRoute(app, brandEndpoints.update, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) => updateBrand(transaction, params.id, body, actor, clock.now())),
  );
  addRoute(app, brandEndpoints.delete, ({ params, actor }) =>
    database
      .transaction()
      .execute((transaction) => deleteBrand(transaction, params.id, actor, clock.now())),
  );
  addRoute(app, brandEndpoints.createProduct, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) => createProduct(transaction, params.id, body, actor, clock.now())),
  );
  addRoute(app, brandEndpoints.updateProduct, ({ params, body, actor }) =>
    database
      .transaction()
      .execute((transaction) => updateProduct(transaction, params.id, body, actor, clock.now())),
  );
  addRoute(app, brandEndpoints.deleteProduct, ({ params, actor }) =>
    database
      .transaction()
      .execute((transaction) => deleteProduct(transaction, params.id, actor, clock.now())),
  );
}
