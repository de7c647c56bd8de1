import { once } from 'node:events';
import { createServer } from 'node:net';

import { OperatorError } from '@baeumgil/api/OperatorError.js';

/** Throws an OperatorError that names the first variable whose port cannot be bound. */
export async function assertPortsAvailable(portsByVariable) {
  // All probes stay open until the end, which also detects two variables with one port.
  const probes = [];
  try {
    for (const [name, port] of Object.entries(portsByVariable)) {
      const probe = createServer((socket) => socket.destroy()).listen(port);
      probes.push(probe);
      await once(probe, 'listening').catch((error) => {
        throw new OperatorError(
          `Port ${port} is unavailable (${error.code}). Free it or set ${name} in .env.`,
        );
      });
    }
  } finally {
    probes.forEach((probe) => probe.close());
  }
}
