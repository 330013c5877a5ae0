// The benchmark's baseline for idle pulls: one Express route with one indexed query and no middleware. It listens
// on a free loopback port and sends its address to the parent process.
import express from 'express';
import pg from 'pg';

const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL });
const { rows: accounts } = await pool.query<{ id: string }>('SELECT id FROM accounts LIMIT 1');

const app = express();
app.set('etag', false);
app.get('/sync/pull', async (_request, response) => {
  const { rows } = await pool.query('SELECT sync_cursor FROM accounts WHERE id = $1', [accounts[0]?.id]);
  response.json(rows);
});

const server = app.listen(0, '127.0.0.1', () => process.send?.(server.address()));
