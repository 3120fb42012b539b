import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  DeleteQueryNode,
  InsertQueryNode,
  type KyselyPlugin,
  type OperationNode,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  type QueryId,
  RawNode,
  ReferenceNode,
  type RootOperationNode,
  SelectQueryNode,
  TableNode,
  UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
} from 'kysely';

/** What one transaction wrote. It is worked out from the queries, so no feature has to say. */
export interface Footprint {
  /** Null if anything may have changed. */
  tables: string[] | null;
  /** The rows of `clients` that were written, or null if a query did not name them. */
  clients: string[] | null;
  /** The sessions that written rows name, and the clients of those that name no session. */
  sessions: string[];
  people: string[];
}

/** No reply is read from these. */
const UNSEEN = new Set(['idempotency_keys', 'sign_in_tokens']);
/** Deleting from any other table may cascade to rows that the query does not name. */
export const CHILDLESS = new Set([
  ...UNSEEN,
  'alerts',
  'attendance',
  'client_changes',
  'client_links',
  'form_additions',
  'item_totals',
  'lost_bookings',
  'make_ups',
  'message_previews',
  'notices',
  'purchases',
  'recent_submissions',
  'seats',
]);

/** The values that a query gives a column, or narrows it to, in every row that it writes. */
type ValuesOf = (column: string) => unknown[] | undefined;

function tableName(node: OperationNode | undefined): string | undefined {
  if (node && AliasNode.is(node)) return tableName(node.node);
  return node && TableNode.is(node) ? node.table.identifier.name : undefined;
}

function columnName(node: OperationNode): string | undefined {
  if (ReferenceNode.is(node)) return columnName(node.column);
  return ColumnNode.is(node) ? node.column.name : undefined;
}

function valuesIn(node: OperationNode): unknown[] | undefined {
  if (PrimitiveValueListNode.is(node)) return [...node.values];
  if (ValueListNode.is(node)) return node.values.map((each) => valuesIn(each)?.[0]);
  return ValueNode.is(node) ? [node.value] : undefined;
}

function narrowedTo(where: OperationNode | undefined, column: string): unknown[] | undefined {
  if (where === undefined) return undefined;
  if (ParensNode.is(where)) return narrowedTo(where.node, column);
  if (AndNode.is(where)) return narrowedTo(where.left, column) ?? narrowedTo(where.right, column);
  if (!BinaryOperationNode.is(where) || columnName(where.leftOperand) !== column) return undefined;
  const isMatch = OperatorNode.is(where.operator) && /^(=|in)$/.test(where.operator.operator);
  return isMatch ? valuesIn(where.rightOperand) : undefined;
}

function inserted({ columns = [], values }: InsertQueryNode): ValuesOf {
  return (name) => {
    const index = columns.findIndex(({ column }) => column.name === name);
    if (index < 0 || !values || !ValuesNode.is(values)) return undefined;
    return values.values.map((row) => valuesIn(row)?.[index]);
  };
}

/** Undefined for a write whose effects cannot be told. */
function describe(node: RootOperationNode): { table?: string; valuesOf: ValuesOf } | undefined {
  if (InsertQueryNode.is(node)) return { table: tableName(node.into), valuesOf: inserted(node) };
  if (!UpdateQueryNode.is(node) && !DeleteQueryNode.is(node)) return undefined;
  const valuesOf: ValuesOf = (column) => narrowedTo(node.where?.where, column);
  if (DeleteQueryNode.is(node)) {
    const table = tableName(node.from.froms[0]);
    return CHILDLESS.has(table ?? '') ? { table, valuesOf } : undefined;
  }
  const table = tableName(node.table);
  // Every reply may depend on the studio's settings, but few on its balance.
  const setsMore = node.updates?.some(({ column }) => columnName(column) !== 'credit_balance');
  return table === 'studios' && setsMore ? undefined : { table, valuesOf };
}

function isRead(node: RootOperationNode): boolean {
  if (RawNode.is(node))
    return /^\s*(select|savepoint|release|rollback)\b/i.test(node.sqlFragments[0] ?? '');
  return SelectQueryNode.is(node);
}

function idsIn(values: unknown[] | undefined): string[] {
  return values?.filter((value) => typeof value === 'string') ?? [];
}

/** Notes what the queries that pass through it write. */
export class WriteRecorder implements KyselyPlugin {
  private readonly running = new WeakMap<QueryId, RootOperationNode>();
  private tables: Set<string> | null = new Set();
  private clients: Set<string> | null = new Set();
  private readonly sessions = new Set<string>();
  private readonly people = new Set<string>();

  get footprint(): Footprint {
    return {
      tables: this.tables && [...this.tables],
      clients: this.clients && [...this.clients],
      sessions: [...this.sessions],
      people: [...this.people],
    };
  }

  transformQuery: KyselyPlugin['transformQuery'] = ({ node, queryId }) => {
    if (!isRead(node)) this.running.set(queryId, node);
    return node;
  };

  transformResult: KyselyPlugin['transformResult'] = ({ result, queryId }) => {
    const node = this.running.get(queryId);
    if (node && (result.rows.length > 0 || result.numAffectedRows)) this.note(node);
    return Promise.resolve(result);
  };

  private note(node: RootOperationNode): void {
    const { table, valuesOf } = describe(node) ?? {};
    if (table === undefined || valuesOf === undefined) {
      this.tables = null;
      return;
    }
    if (UNSEEN.has(table)) return;
    this.tables?.add(table);

    const sessions = idsIn(valuesOf(table === 'sessions' ? 'id' : 'session_id'));
    const clients = valuesOf(table === 'clients' ? 'id' : 'client_id');
    for (const id of sessions) this.sessions.add(id);
    if (sessions.length === 0) for (const id of idsIn(clients)) this.people.add(id);
    if (table !== 'clients') return;
    if (clients === undefined) this.clients = null;
    for (const id of idsIn(clients)) this.clients?.add(id);
  }
}
