import { action, makeObservable, observableRef } from 'mobx';

import { normalizeName } from '../../storage/normalizeName';
import type { Route, RouteSegments } from '../../storage/Route';
import type { RouteRepository } from '../../storage/RouteRepository';

/** The imported routes. */
export class RouteStore {
  routes: readonly Route[] = [];

  constructor(private readonly repository: RouteRepository) {
    makeObservable(this, { routes: observableRef, reloadRoutes: action });
    this.reloadRoutes();
  }

  findRoute(id: string | null): Route | null {
    return this.routes.find((route) => route.id === id) ?? null;
  }

  loadSegments(id: string): RouteSegments {
    return this.repository.loadSegments(id);
  }

  renameRoute(route: Route, name: string): void {
    this.repository.renameRoute(route.id, normalizeName(name) ?? route.name);
    this.reloadRoutes();
  }

  deleteRoute(id: string): void {
    this.repository.deleteRoute(id);
    this.reloadRoutes();
  }

  reloadRoutes(): void {
    this.routes = this.repository.listRoutes();
  }
}
