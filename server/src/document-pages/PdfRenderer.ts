import { spawn } from 'node:child_process';
import { once } from 'node:events';

import {
  DomainError,
  MAX_OCR_TEXT_LENGTH,
  MAX_PAGE_COUNT,
  PDF_RENDER_TIMEOUT_MS,
  type PdfFailure,
  Semaphore,
} from '@gable/domain';

import { PDF_PROCESS_PATH } from '../paths';

const MAX_PROCESS_COUNT = 2;
/** Each waiting request holds its PDF in memory. The app retries a 429 with backoff. */
const MAX_PENDING_PDF_COUNT = 10;
const DEFAULT_MAX_MEMORY_BYTES = 1024 ** 3;

export interface PdfRendererOptions {
  /** The arguments with which Node runs pdfProcess. The default is its file in the build. */
  nodeArguments?: string[];
  timeoutMs?: number;
  maxMemoryBytes?: number;
}

export interface RenderRequest {
  pdf: Uint8Array;
  maxPageCount: number;
  maxTextLength: number;
  maxMemoryBytes: number;
}

/** Results are sent one by one, so that those before a limit or a damaged page are kept. */
export type RenderMessage =
  | { type: 'opened'; pageCount: number }
  | { type: 'text'; text: string }
  | { type: 'page'; jpeg: Uint8Array }
  | { type: 'failed'; failure: PdfFailure };

interface RenderedPdf {
  pageImages: Uint8Array[];
  text: string;
  pageCount: number | null;
  /** Null when at least one page was rendered. */
  failure: PdfFailure | null;
}

function combineMessages(messages: RenderMessage[], wasKilled: boolean): RenderedPdf {
  const pageImages = messages.flatMap((message) => (message.type === 'page' ? [message.jpeg] : []));
  const texts = messages.flatMap((message) => (message.type === 'text' ? [message.text] : []));
  const reportedFailure = messages.find((message) => message.type === 'failed')?.failure;
  const failure = reportedFailure ?? (wasKilled ? 'too_complex' : 'damaged');
  return {
    pageImages,
    text: texts.filter(Boolean).join('\n\n'),
    pageCount: messages.find((message) => message.type === 'opened')?.pageCount ?? null,
    failure: pageImages.length > 0 ? null : failure,
  };
}

/** Renders each PDF in a process of its own, which can be killed even inside native code. */
export class PdfRenderer {
  private readonly semaphore = new Semaphore(MAX_PROCESS_COUNT);
  private pendingPdfCount = 0;

  constructor(private readonly options: PdfRendererOptions = {}) {}

  /** Resolves for any content of `pdf`. Rejects when too many wait, or the process cannot run. */
  async renderPdf(pdf: Uint8Array): Promise<RenderedPdf> {
    if (this.pendingPdfCount >= MAX_PENDING_PDF_COUNT) {
      throw new DomainError('rate_limited', `${MAX_PENDING_PDF_COUNT} PDFs are already pending`);
    }
    this.pendingPdfCount += 1;
    try {
      return await this.semaphore.runTask(() => this.runProcess(pdf));
    } finally {
      this.pendingPdfCount -= 1;
    }
  }

  private async runProcess(pdf: Uint8Array): Promise<RenderedPdf> {
    const {
      nodeArguments = [PDF_PROCESS_PATH],
      timeoutMs = PDF_RENDER_TIMEOUT_MS,
      maxMemoryBytes = DEFAULT_MAX_MEMORY_BYTES,
    } = this.options;
    const child = spawn(process.execPath, nodeArguments, {
      // The process parses untrusted input, so it gets none of the server's secrets.
      env: { NODE_ENV: process.env.NODE_ENV },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      serialization: 'advanced',
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
    });
    const messages: RenderMessage[] = [];
    child.on('message', (message: RenderMessage) => messages.push(message));
    const request: RenderRequest = {
      pdf,
      maxPageCount: MAX_PAGE_COUNT,
      maxTextLength: MAX_OCR_TEXT_LENGTH,
      maxMemoryBytes,
    };
    // Sending fails when the process has ended, and its exit status then gives the cause.
    let sendError: Error | null = null;
    child.send(request, (error) => (sendError = error));

    await once(child, 'close');
    if (child.exitCode && messages.length === 0) {
      throw new Error(`PDF process exited with code ${child.exitCode}`, { cause: sendError });
    }
    // The limits send SIGKILL. Stopping a service sends these to each of its processes.
    if (child.signalCode === 'SIGTERM' || child.signalCode === 'SIGINT') {
      throw new Error(`PDF process was stopped by ${child.signalCode}`);
    }
    return combineMessages(messages, child.signalCode !== null);
  }
}
