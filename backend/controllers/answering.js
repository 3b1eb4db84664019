import { parse } from "#domain/parse.js";

/**
 * Makes a controller of `act({services, caller, member, body, query, params})`.
 * It answers with what `act` resolves to, or with 204 and no body.
 */
export const answering = (status, act) => async (req, res) => {
  const { caller, member } = res.locals;
  const { body, query, params } = req;
  const result = await act({ services: req.app.locals.services, caller, member, body, query, params });
  if (status === 204) res.status(204).end();
  else res.status(status).json(result);
};

/** The controller of a read, by `read(services, member, query, id)`. The id is the address's, if it has one. */
export const reading = (querySchema, read) =>
  answering(200, ({ services, member, query, params }) => read(services, member, parse(querySchema, query), params.id));
