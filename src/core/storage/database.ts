import { inTransaction, type Connect, type Sql } from "./connection";
import { migrate } from "./migrations";

export type Query<Data> = (sql: Sql) => Promise<Data>;
export type Outcome<Data> = { status: "ready"; data: Data } | { status: "failed"; error: unknown };

export type Database = {
  read<Data>(query: Query<Data>): Promise<Data>;
  /** Runs as one transaction, and resolves once every watcher has the new data. */
  write<Result>(work: Query<Result>): Promise<Result>;
  /** Runs a query now and after each write, until the returned function is called. */
  watch<Data>(query: Query<Data>, listener: (outcome: Outcome<Data>) => void): () => void;
};

/** Opens the database, migrates it, and runs `prepare` as a transaction. It never wipes anything. */
export async function openDatabase(connect: Connect, prepare: Query<void>): Promise<Database> {
  const connection = await connect();
  try {
    await connection.execAsync("PRAGMA foreign_keys = ON");
    await migrate(connection);
    await inTransaction(connection, prepare);
    return queueOn(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

export function outcomeOf<Data>(work: Promise<Data>): Promise<Outcome<Data>> {
  return work.then(
    (data) => ({ status: "ready", data }),
    (error: unknown) => ({ status: "failed", error }),
  );
}

function queueOn(sql: Sql): Database {
  // One queue, because any statement sent during a transaction would become part of it.
  let queue: Promise<unknown> = Promise.resolve();
  function enqueue<Data>(query: Query<Data>): Promise<Data> {
    const result = queue.then(() => query(sql));
    queue = outcomeOf(result);
    return result;
  }

  // A watcher works in two steps: it rereads its query, then returns a function that announces it.
  const watchers = new Set<() => Promise<() => void>>();

  // Listeners are told together, so that no screen shows old data beside new.
  async function refreshWatchers() {
    const announcements = [];
    for (const reread of [...watchers]) announcements.push(await reread());
    for (const announce of announcements) announce();
  }

  return {
    read: enqueue,

    write: (work) =>
      enqueue(async () => {
        const result = await inTransaction(sql, work);
        await refreshWatchers();
        return result;
      }),

    watch(query, listener) {
      const reread = async () => {
        const outcome = await outcomeOf(query(sql));
        return () => void (watchers.has(reread) && listener(outcome));
      };
      watchers.add(reread);
      void enqueue(async () => (await reread())());
      return () => void watchers.delete(reread);
    },
  };
}
