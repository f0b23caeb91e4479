import { EventEmitter } from 'node:events';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { RealtimeService } from '../realtime/realtime.service.ts';

/** The long polls of this process. */
@Injectable()
export class TaskWaiters implements OnModuleDestroy {
  /** Ends the agent's waits on every process. */
  readonly notifyWaiters: (agentId: string) => Promise<void>;
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  constructor(realtime: RealtimeService) {
    this.notifyWaiters = realtime.createClusterEvent(
      'agent_tasks_changed',
      (agentId: string) => {
        this.emitter.emit(agentId);
      },
    );
  }

  /** `finished` resolves on a notification, after `timeoutMs`, or when `stopWaiting` is called. */
  startWaiting(agentId: string, timeoutMs: number) {
    const timer = setTimeout(() => stopWaiting(), timeoutMs);
    let stopWaiting = () => {};
    const finished = new Promise<void>(resolve => {
      stopWaiting = () => {
        clearTimeout(timer);
        this.emitter.off(agentId, stopWaiting);
        resolve();
      };
    });
    this.emitter.on(agentId, stopWaiting);
    return { finished, stopWaiting };
  }

  /** An open long poll would delay the shutdown. */
  onModuleDestroy(): void {
    this.emitter.eventNames().forEach(agentId => this.emitter.emit(agentId));
  }
}
