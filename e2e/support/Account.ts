import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { DailyTask, Session, User } from '@/api/generated';

import { apiUrl, repositoryRoot } from './environment';

export interface Credentials {
  organisationCode: string;
  email: string;
  password: string;
}

export type DemoPhotoName = 'leak' | 'lounge' | 'pantry' | 'washroom';

export function getDemoPhotoPath(name: DemoPhotoName): string {
  return path.join(repositoryRoot, 'server/dev/demo/photos', `${name}.jpg`);
}

async function sendRequest(method: string, route: string, body?: object, accessToken?: string) {
  const isForm = body instanceof FormData;
  const response = await fetch(apiUrl + route, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : body && JSON.stringify({ clientId: randomUUID(), ...body }),
  });
  if (!response.ok) {
    throw new Error(`${method} ${route} returned ${response.status}: ${await response.text()}`);
  }
  if (response.headers.get('Content-Type')?.includes('json')) return response.json();
  return Buffer.from(await response.arrayBuffer());
}

/** A user who calls the API directly. Every JSON write gets a new clientId unless it has one. */
export class Account {
  private constructor(
    readonly user: User,
    readonly credentials: Credentials,
    private readonly accessToken: string,
  ) {}

  /** Signs in with a temporary password and replaces it. */
  static async activate(temporaryCredentials: Credentials): Promise<Account> {
    const session: Session = await sendRequest('POST', '/auth/login', temporaryCredentials);
    const credentials = { ...temporaryCredentials, password: 'correct horse battery' };
    const account = new Account(session.user, credentials, session.accessToken);
    await account.put('/me/password', { newPassword: credentials.password });
    return account;
  }

  get(route: string) {
    return sendRequest('GET', route, undefined, this.accessToken);
  }

  post(route: string, body: object = {}) {
    return sendRequest('POST', route, body, this.accessToken);
  }

  put(route: string, body: object) {
    return sendRequest('PUT', route, body, this.accessToken);
  }

  patch(route: string, body: object) {
    return sendRequest('PATCH', route, body, this.accessToken);
  }

  delete(route: string) {
    return sendRequest('DELETE', route, undefined, this.accessToken);
  }

  async uploadPhoto(name: DemoPhotoName, photoSource = 'camera'): Promise<string> {
    const form = new FormData();
    form.append('clientId', randomUUID());
    form.append('photoSource', photoSource);
    form.append(
      'file',
      new Blob([readFileSync(getDemoPhotoPath(name))], { type: 'image/jpeg' }),
      'photo.jpg',
    );
    return (await this.post('/media', form)).photoKey;
  }

  async listTodayTasks(): Promise<DailyTask[]> {
    return (await this.get('/tasks/today')).days[0].tasks;
  }

  /** Completes the first `taskCount` pending tasks, with a photo where one is required. */
  async completeTasks(taskCount: number): Promise<void> {
    const pendingTasks = (await this.listTodayTasks()).filter(({ status }) => status === 'pending');
    for (const task of pendingTasks.slice(0, taskCount)) {
      await this.post(`/tasks/${task.id}/complete`, {
        completedAt: new Date().toISOString(),
        photoKey: task.photoRequired ? await this.uploadPhoto('washroom') : undefined,
      });
    }
  }
}
