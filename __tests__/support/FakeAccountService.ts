import { randomUUID } from 'node:crypto';
import { Router, type Request, type RequestHandler } from 'express';
import testAccounts from '../../dev/testAccounts.json';
import type { Account, Credentials, SessionGrant } from '../../src/api';
import { buildAccounts, type AccountName } from './accountBuilders';
import { buildErrorBody } from './dataBuilders';

const accountNames = Object.keys(testAccounts.accounts) as AccountName[];

function getBearerToken(request: Request): string {
  return request.get('Authorization')?.replace('Bearer ', '') ?? '';
}

/** The sessions and the account routes of the fixed users. */
export class FakeAccountService {
  private readonly accounts = buildAccounts();
  private readonly accountNamesByToken = new Map<string, AccountName>();

  getAccount(accountName: AccountName): Account {
    return this.accounts[accountName];
  }

  updateAccount(accountName: AccountName, changes: Partial<Account>): Account {
    return Object.assign(this.accounts[accountName], changes);
  }

  createSession(accountName: AccountName): SessionGrant {
    const token = randomUUID();
    this.accountNamesByToken.set(token, accountName);
    return { token, account: this.accounts[accountName] };
  }

  revokeSessions(): void {
    this.accountNamesByToken.clear();
  }

  createRouter(): Router {
    return Router()
      .post('/auth/session', (request, response) => {
        const credentials: Credentials = request.body;
        const accountName = accountNames.find(name => {
          const { email, password } = testAccounts.accounts[name];
          return (
            email === credentials.email && password === credentials.password
          );
        });
        if (accountName) {
          response.json(this.createSession(accountName));
        } else {
          response.status(422).json(buildErrorBody('invalid_credentials'));
        }
      })
      .delete('/auth/session', (request, response) => {
        this.accountNamesByToken.delete(getBearerToken(request));
        response.sendStatus(204);
      })
      .get(
        '/me',
        this.createAccountHandler(() => ({})),
      )
      .patch(
        '/me',
        this.createAccountHandler(request => request.body),
      )
      .post(
        '/consent',
        this.createAccountHandler(() => ({ hasCurrentConsent: true })),
      );
  }

  /** The handler applies the changes to the caller's account and responds with that account. */
  private createAccountHandler(
    getChanges: (request: Request) => Partial<Account>,
  ): RequestHandler {
    return (request, response) => {
      const accountName = this.accountNamesByToken.get(getBearerToken(request));
      if (accountName) {
        response.json(this.updateAccount(accountName, getChanges(request)));
      } else {
        response.status(401).json(buildErrorBody('unauthenticated'));
      }
    };
  }
}
