//! Message formatting and SMTP delivery.

use std::time::Duration;

use anyhow::{Context, ensure};
use lettre::message::header::{ContentType, To};
use lettre::message::{Mailbox, Mailboxes};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;
use url::Url;
use uuid::Uuid;

use super::Mail;
use crate::settings::MailSettings;

const DEFAULT_SEND_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    recipients: Mailboxes,
    public_url: Url,
    send_timeout: Duration,
}

impl Mailer {
    /// Returns `None` if `SMTP_URL` is not set.
    pub fn from_settings(settings: &MailSettings) -> anyhow::Result<Option<Self>> {
        let settings = settings.clone();
        let Some(smtp_url) = settings.smtp_url else {
            return Ok(None);
        };
        ensure!(!settings.mail_to.is_empty(), "SMTP_URL requires MAIL_TO");
        let public_url = settings
            .public_url
            .filter(|url| matches!(url.scheme(), "http" | "https"));
        Ok(Some(Self {
            transport: AsyncSmtpTransport::<Tokio1Executor>::from_url(&smtp_url)
                .context("SMTP_URL is not an SMTP connection URL")?
                .build(),
            sender: settings.mail_from.context("SMTP_URL requires MAIL_FROM")?,
            recipients: settings.mail_to.into(),
            public_url: public_url.context("SMTP_URL requires an HTTP or HTTPS PUBLIC_URL")?,
            send_timeout: DEFAULT_SEND_TIMEOUT,
        }))
    }

    /// Sets the timeout of a whole SMTP session. lettre's own covers only connecting.
    pub fn with_send_timeout(self, send_timeout: Duration) -> Self {
        Self {
            send_timeout,
            ..self
        }
    }

    pub(super) async fn send_mail(&self, mail_id: Uuid, mail: &Mail) -> anyhow::Result<()> {
        let message = self.create_message(mail_id, mail)?;
        timeout(self.send_timeout, self.transport.send(message))
            .await
            .with_context(|| format!("SMTP session exceeded {:?}", self.send_timeout))??;
        Ok(())
    }

    fn create_message(&self, mail_id: Uuid, mail: &Mail) -> anyhow::Result<Message> {
        let link = self.public_url.join(&mail.link_path)?;
        // Every attempt has the same Message-ID, so that mail systems can discard a duplicate.
        let message_id = format!("<{mail_id}@{}>", self.sender.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .mailbox(To::from(self.recipients.clone()))
            .subject(&mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "{}\n\nОткрыть в кабинете специалиста:\n{link}\n",
                mail.body
            ))?;
        Ok(message)
    }
}
