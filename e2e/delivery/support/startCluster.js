import { openDatabase } from '../../../api/repositories/database.js';
import { createTestDatabase } from '../../../api/test/createTestDatabase.js';
import { spawnServer } from '../../../api/test/spawnServer.js';
import { startLoadBalancer } from './startLoadBalancer.js';

/** Starts `instanceCount` server processes on a new database, behind one `baseUrl`. */
export async function startCluster({ instanceCount, environment }) {
  const database = await createTestDatabase();
  const pool = await openDatabase(database.databaseUrl);
  const loadBalancer = await startLoadBalancer();
  const instances = new Set();

  function routeToInstances(routedInstances = instances) {
    loadBalancer.setPorts([...routedInstances].map(({ port }) => port));
  }

  async function startInstance() {
    instances.add(await spawnServer({ databaseUrl: database.databaseUrl, environment }));
    routeToInstances();
  }

  async function stopInstance(instance, signal) {
    await (signal === 'SIGKILL' ? instance.kill() : instance.stop());
    instances.delete(instance);
    routeToInstances();
  }

  await Promise.all(Array.from({ length: instanceCount }, startInstance));

  return {
    baseUrl: loadBalancer.baseUrl,
    database,
    pool,
    /** Oldest first. */
    getInstances: () => [...instances],
    routeToInstances,
    startInstance,
    stopInstance,

    async close() {
      loadBalancer.close();
      await Promise.all([pool.end(), ...[...instances].map((instance) => instance.kill())]);
      await database.drop();
    },
  };
}
