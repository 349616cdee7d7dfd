import { buildCentre, buildPage } from './factories';
import { replyError } from './fakeNetwork';

/** Adds the session routes to `network`, and makes its other routes require a valid token. */
export function createFakeAccounts(network) {
  const usersById = new Map();
  const userIdsByAccessToken = new Map();
  const userIdsByRefreshToken = new Map();
  let sessionCount = 0;

  function createSession(user) {
    sessionCount += 1;
    const accessToken = `access-${sessionCount}`;
    const refreshToken = `refresh-${sessionCount}`;
    userIdsByAccessToken.set(accessToken, user.id);
    userIdsByRefreshToken.set(refreshToken, user.id);
    return { accessToken, refreshToken, user };
  }

  function getRejection(user, unknownUserCode) {
    if (!user) return replyError(401, unknownUserCode);
    return user.active ? undefined : replyError(403, 'access_removed');
  }

  network.authorise = (request) => {
    if (request.path.startsWith('/auth/')) return undefined;
    const accessToken = request.headers.Authorization?.replace('Bearer ', '');
    request.user = usersById.get(userIdsByAccessToken.get(accessToken));
    return getRejection(request.user, 'unauthenticated');
  };
  network.on('POST /auth/login', ({ body }) => {
    const user = [...usersById.values()].find(({ email }) => email === body.email);
    return getRejection(user, 'invalid_credentials') ?? createSession(user);
  });
  network.on('POST /auth/refresh', ({ body }) => {
    const user = usersById.get(userIdsByRefreshToken.get(body.refreshToken));
    return getRejection(user, 'unauthenticated') ?? createSession(user);
  });
  network.on(
    'POST /auth/logout',
    ({ body }) => void userIdsByRefreshToken.delete(body.refreshToken),
  );
  network.on('GET /me', ({ user }) => user);
  network.on('GET /centres', ({ user }) => buildPage(user.centres.map(buildCentre)));

  return {
    createSession,
    /** Adds or replaces an account. It accepts any password. */
    setUser: (user) => void usersById.set(user.id, user),
    expireAccessTokens: () => userIdsByAccessToken.clear(),
    expireRefreshTokens: () => userIdsByRefreshToken.clear(),
  };
}
