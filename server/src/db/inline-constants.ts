import { type KyselyPlugin, OperationNodeTransformer, ValueNode } from 'kysely';

class ConstantInliner extends OperationNodeTransformer {
  constructor(private readonly placeholders: string[]) {
    super();
  }

  protected override transformValue(node: ValueNode): ValueNode {
    const { value } = node;
    const isConstant =
      typeof value === 'number' ||
      (typeof value === 'string' && !this.placeholders.includes(value));
    return isConstant ? ValueNode.createImmediate(value) : node;
  }
}

/**
 * Writes the code's own constants into a compiled query's text. Bound as parameters, a limit or a
 * status that an index names would have the database plan the query again on every run.
 */
export function inlineConstants(placeholders: string[]): KyselyPlugin {
  const inliner = new ConstantInliner(placeholders);
  return {
    transformQuery: ({ node }) => inliner.transformNode(node),
    transformResult: ({ result }) => Promise.resolve(result),
  };
}
