import { hash, randomUUID } from 'node:crypto';

import express from 'express';

import { startLocalHttpServer } from '../localHttpServer';

/**
 * The part of a local drive provider that Google and Microsoft share: OAuth, the bearer check under
 * /api, and injected failures. Tests read and change `state`.
 */
export async function startDriveServer({ grantsOfflineAccess, rotatesRefreshTokens }) {
  const { app, url, stop } = await startLocalHttpServer();
  const state = {};
  const authorizationByCode = new Map();

  /** A file is `{ id, name, parentId?, isDirectory?, content?, fields? }`; `fields` is raw JSON. */
  function reset(files) {
    Object.assign(state, {
      files,
      accessTokens: [],
      refreshTokens: [],
      failures: [],
      requests: [],
    });
  }

  function issueToken(tokens) {
    tokens.push(randomUUID());
    return tokens.at(-1);
  }

  app.use(express.urlencoded(), (request, _response, next) => {
    state.requests.push(request);
    next();
  });

  app.get('/authorize', ({ query }, response) => {
    const code = randomUUID();
    authorizationByCode.set(code, query);
    response.redirect(`${query.redirect_uri}?${new URLSearchParams({ code, state: query.state })}`);
  });

  app.post('/token', ({ body }, response) => {
    const isRefresh = body.grant_type === 'refresh_token';
    const authorization = authorizationByCode.get(body.code);
    authorizationByCode.delete(body.code);
    const isValidGrant = isRefresh
      ? state.refreshTokens.includes(body.refresh_token)
      : authorization?.redirect_uri === body.redirect_uri &&
        authorization.code_challenge === hash('sha256', body.code_verifier, 'base64url');
    if (body.client_secret !== 'secret')
      return response.status(401).json({ error: 'invalid_client' });
    if (!isValidGrant) return response.status(400).json({ error: 'invalid_grant' });

    const hasRefreshToken = isRefresh ? rotatesRefreshTokens : grantsOfflineAccess(authorization);
    return response.json({
      token_type: 'Bearer',
      expires_in: 3600,
      access_token: issueToken(state.accessTokens),
      refresh_token: hasRefreshToken ? issueToken(state.refreshTokens) : undefined,
    });
  });

  app.use('/api', (request, response, next) => {
    const failure = state.failures.shift();
    if (failure)
      return response
        .status(failure.status)
        .set(failure.headers ?? {})
        .json(failure.body);
    const accessToken = request.get('Authorization')?.replace('Bearer ', '');
    return state.accessTokens.includes(accessToken) ? next() : response.sendStatus(401);
  });

  const clientOptions = {
    clientId: 'kvist',
    clientSecret: 'secret',
    apiUrl: `${url}/api`,
    authorizationServer: {
      issuer: url,
      authorization_endpoint: `${url}/authorize`,
      token_endpoint: `${url}/token`,
    },
  };
  return { app, url, state, clientOptions, reset, stop };
}

/** Returns one page of the files in `parentId`, or of those whose name contains `searchText`. */
export function selectPage(files, { parentId, searchText, startIndex = 0, pageSize }) {
  const matches = files.filter(file =>
    searchText ? file.name.includes(searchText) : (file.parentId ?? 'root') === parentId
  );
  const endIndex = Number(startIndex) + Number(pageSize);
  return {
    files: matches.slice(Number(startIndex), endIndex),
    nextIndex: endIndex < matches.length ? String(endIndex) : undefined,
  };
}
