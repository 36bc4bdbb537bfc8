/** A PDF can link to anything: a script, a local file, another app. Only the web and mail are let through. */
export const mayLeaveApp = (url: string) => /^(https?:\/\/|mailto:)/i.test(url)
