use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use mailparse::MailHeaderMap;
use sqlx::PgPool;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use super::{count_rows, wait_until};

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipients: String,
    pub subject: String,
    pub body: String,
}

/// An SMTP server that accepts and keeps every message.
pub struct TestSmtpServer {
    pub address: SocketAddr,
    pub url: String,
    mails: Arc<Mutex<Vec<ReceivedMail>>>,
}

pub fn get_mail_settings(smtp_url: &str) -> Vec<(&str, &str)> {
    vec![
        ("SMTP_URL", smtp_url),
        ("MAIL_FROM", "Дом в строю <server@association.example>"),
        (
            "MAIL_TO",
            "lawyers@association.example, mortgage@association.example",
        ),
        ("PUBLIC_URL", "https://association.example"),
    ]
}

impl TestSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let server = Self {
            address,
            url: format!("smtp://{address}"),
            mails: Arc::default(),
        };
        let mails = server.mails.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_session(stream, mails.clone()));
            }
        });
        server
    }

    /// Waits until the outbox in `pool` is empty, after which no more mail can arrive.
    pub async fn collect_mails(&self, pool: &PgPool) -> Vec<ReceivedMail> {
        wait_until(async || count_rows(pool, "mail_outbox").await == 0).await;
        self.mails.lock().unwrap().clone()
    }

    /// Like [`Self::collect_mails`]; returns the sorted subjects.
    pub async fn collect_subjects(&self, pool: &PgPool) -> Vec<String> {
        let mails = self.collect_mails(pool).await;
        let mut subjects: Vec<_> = mails.into_iter().map(|mail| mail.subject).collect();
        subjects.sort();
        subjects
    }
}

async fn serve_session(
    stream: TcpStream,
    mails: Arc<Mutex<Vec<ReceivedMail>>>,
) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += &format!("{line}\r\n");
            }
            mails.lock().unwrap().push(parse_mail(&source));
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> ReceivedMail {
    let mail = mailparse::parse_mail(source.as_bytes()).unwrap();
    ReceivedMail {
        recipients: mail.headers.get_first_value("To").unwrap(),
        subject: mail.headers.get_first_value("Subject").unwrap(),
        body: mail.get_body().unwrap().trim().replace("\r\n", "\n"),
    }
}
