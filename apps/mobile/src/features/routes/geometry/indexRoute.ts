import Flatbush from 'flatbush';

import type { MeasuredRoute } from './measureRoute';
import { RouteIndex } from './RouteIndex';
import { createVertexColumns, packVertices, type VertexColumns } from './VertexColumns';

/** The route must have a length. */
export function indexRoute({ totals, vertices }: MeasuredRoute): RouteIndex {
  const vertexBuffer = packVertices(vertices);
  const treeBuffer = buildTree(createVertexColumns(vertexBuffer)).data;
  return new RouteIndex({ totals, vertexBuffer, treeBuffer });
}

/** Item `i` is the bounding box of vertex `i` and the next one. */
function buildTree({ x, y }: VertexColumns): Flatbush {
  const tree = new Flatbush(x.length);
  for (let index = 0; index < x.length - 1; index++) {
    tree.add(
      Math.min(x[index]!, x[index + 1]!),
      Math.min(y[index]!, y[index + 1]!),
      Math.max(x[index]!, x[index + 1]!),
      Math.max(y[index]!, y[index + 1]!),
    );
  }
  // Flatbush scales each axis to the extent of its items, which packs a narrow route badly. The last
  // vertex starts no edge, so its item serves to make the extent square.
  const size = Math.max(tree.maxX - tree.minX, tree.maxY - tree.minY);
  tree.add(tree.minX + size, tree.minY + size);
  tree.finish();
  return tree;
}
