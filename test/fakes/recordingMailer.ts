export function createRecordingMailer() {
  const sentEmails = [];
  return { sentEmails, sendEmail: async (email) => void sentEmails.push(email) };
}
