export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Resolves with null when no tokens are stored. Rejects when the store cannot be read. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}
