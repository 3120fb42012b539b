import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  type DeleteQueryNode,
  IdentifierNode,
  type InsertQueryNode,
  type JoinNode,
  type KyselyPlugin,
  OnNode,
  type OperationNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  ReferenceNode,
  SelectionNode,
  SelectQueryNode,
  TableNode,
  type UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
} from 'kysely';

class StudioTransformer extends OperationNodeTransformer {
  constructor(private readonly studioId: string) {
    super();
  }

  protected override transformSelectQuery(node: SelectQueryNode): SelectQueryNode {
    return this.filtered(super.transformSelectQuery(node), node.from?.froms ?? []);
  }

  protected override transformUpdateQuery(node: UpdateQueryNode): UpdateQueryNode {
    const tables = [...(node.table ? [node.table] : []), ...(node.from?.froms ?? [])];
    return this.filtered(super.transformUpdateQuery(node), tables);
  }

  protected override transformDeleteQuery(node: DeleteQueryNode): DeleteQueryNode {
    return this.filtered(super.transformDeleteQuery(node), node.from.froms);
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    const join = super.transformJoin(node);
    const on = this.narrowed(join.on?.on, [node.table]);
    return on ? { ...join, on: OnNode.create(on) } : join;
  }

  protected override transformInsertQuery(node: InsertQueryNode): InsertQueryNode {
    const { columns = [], values, ...insert } = super.transformInsertQuery(node);
    const rows = values && this.stamped(values);
    if (!rows || columns.some(({ column }) => column.name === 'studio_id')) {
      throw new Error("Insert values or a select, with no studio_id, through a studio's handle.");
    }
    return { ...insert, columns: [...columns, ColumnNode.create('studio_id')], values: rows };
  }

  /** A reference holds no query, and copying each one would double the cost of this pass. */
  protected override transformReference(node: ReferenceNode): ReferenceNode {
    return node;
  }

  /** The rows to insert, each ending in the studio's id. */
  private stamped(rows: OperationNode): OperationNode | undefined {
    const id = ValueNode.create(this.studioId);
    if (SelectQueryNode.is(rows)) {
      return SelectQueryNode.cloneWithSelections(rows, [
        SelectionNode.create(AliasNode.create(id, IdentifierNode.create('studio_id'))),
      ]);
    }
    if (!ValuesNode.is(rows)) return undefined;
    return ValuesNode.create(
      rows.values.map((row) =>
        PrimitiveValueListNode.is(row)
          ? PrimitiveValueListNode.create([...row.values, this.studioId])
          : ValueListNode.create([...row.values, id]),
      ),
    );
  }

  private filtered<Query extends { where?: WhereNode }>(
    query: Query,
    sources: readonly OperationNode[],
  ): Query {
    const where = this.narrowed(query.where?.where, sources);
    return where ? { ...query, where: WhereNode.create(where) } : query;
  }

  private narrowed(
    condition: OperationNode | undefined,
    sources: readonly OperationNode[],
  ): OperationNode | undefined {
    for (const source of sources) {
      const table = AliasNode.is(source) ? source.node : source;
      if (!TableNode.is(table)) continue;
      const name = table.table.identifier.name;
      const alias =
        AliasNode.is(source) && IdentifierNode.is(source.alias) ? source.alias.name : name;
      const column = ColumnNode.create(name === 'studios' ? 'id' : 'studio_id');
      const ours = BinaryOperationNode.create(
        ReferenceNode.create(column, TableNode.create(alias)),
        OperatorNode.create('='),
        ValueNode.create(this.studioId),
      );
      condition = condition ? AndNode.create(ours, ParensNode.create(condition)) : ours;
    }
    return condition;
  }
}

/** Confines every table in every query, joins and subqueries included, to one studio. */
export function studioFilter(studioId: string): KyselyPlugin {
  const transformer = new StudioTransformer(studioId);
  return {
    transformQuery: ({ node }) => transformer.transformNode(node),
    transformResult: ({ result }) => Promise.resolve(result),
  };
}
