import {
  type OAuthClientProvider,
  UnauthorizedError,
} from '@modelcontextprotocol/sdk/client/auth.js';
import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import type {
  OAuthClientInformationMixed,
  OAuthClientMetadata,
  OAuthTokens,
} from '@modelcontextprotocol/sdk/shared/auth.js';

/** An assistant that is given only an address, and finds the rest as the MCP SDK does. */
export class SigningInAssistant implements OAuthClientProvider {
  readonly clientMetadata: OAuthClientMetadata;
  registration: OAuthClientInformationMixed | undefined;
  held: OAuthTokens | undefined;
  private verifier = '';
  private signInUrl: URL | undefined;
  private readonly transport = (): StreamableHTTPClientTransport =>
    new StreamableHTTPClientTransport(new URL(this.address), { authProvider: this });

  constructor(
    private readonly address: string,
    readonly redirectUrl = 'https://assistant.example/callback',
  ) {
    this.clientMetadata = { client_name: 'Helpful <b>AI', redirect_uris: [redirectUrl] };
  }

  /** Tries to connect, and gives the page to which it would send the instructor. */
  async askToSignIn(): Promise<URL> {
    await this.connect().catch((error: unknown) => {
      if (!(error instanceof UnauthorizedError)) throw error;
    });
    if (!this.signInUrl) throw new Error('The assistant was not asked to sign in.');
    return this.signInUrl;
  }

  /** Takes the address to which her browser came back. */
  async finishSignIn(returnedTo: string): Promise<Client> {
    await this.transport().finishAuth(new URL(returnedTo).searchParams.get('code') ?? '');
    return this.connect();
  }

  private async connect(): Promise<Client> {
    const client = new Client({ name: 'test', version: '1' });
    await client.connect(this.transport());
    return client;
  }

  state(): string {
    return 'our-state';
  }

  clientInformation(): OAuthClientInformationMixed | undefined {
    return this.registration;
  }

  saveClientInformation(registration: OAuthClientInformationMixed): void {
    this.registration = registration;
  }

  tokens(): OAuthTokens | undefined {
    return this.held;
  }

  saveTokens(tokens: OAuthTokens): void {
    this.held = tokens;
  }

  invalidateCredentials(): void {
    this.held = undefined;
  }

  redirectToAuthorization(url: URL): void {
    this.signInUrl = url;
  }

  codeVerifier(): string {
    return this.verifier;
  }

  saveCodeVerifier(verifier: string): void {
    this.verifier = verifier;
  }
}
