import type { ServerResponse } from 'node:http'

export type Reply = (response: ServerResponse) => unknown

const replyAs =
  (type: string) =>
  (body: string | Buffer, status = 200): Reply =>
  (response) =>
    response.writeHead(status, { 'Content-Type': type, 'Content-Length': Buffer.byteLength(body) }).end(body)

export const feedReply = replyAs('application/atom+xml; charset=utf-8')
export const pdfReply = replyAs('application/pdf')

export const webPageReply = (status: number) =>
  replyAs('text/html')('<!doctype html><title>No PDF</title><p>There is no PDF here.', status)

export const busyReply = replyAs('text/plain')('Rate exceeded.', 429)

export const silence: Reply = () => {}

export const hangUp: Reply = (response) => response.destroy()

/** Sends the first half of a body and waits for the test. `length` is the Content-Length, if any. */
export function halfReply(body: Buffer, length: number | null = body.length) {
  const middle = Math.floor(body.length / 2)
  const { promise: halfSent, resolve } = Promise.withResolvers<ServerResponse>()
  const reply: Reply = (response) => {
    response.writeHead(200, length === null ? {} : { 'Content-Length': length })
    response.write(body.subarray(0, middle), () => resolve(response))
  }
  return {
    reply,
    finish: async () => void (await halfSent).end(body.subarray(middle)),
    cut: async () => void (await halfSent).destroy(),
  }
}
