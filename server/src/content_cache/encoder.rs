//! Serializes, compresses and hashes content on a blocking thread.

use std::io::{self, BufWriter, Write};
use std::iter;

use flate2::{Compression, write::GzEncoder};
use futures_util::TryStreamExt;
use futures_util::stream::{BoxStream, TryChunksError};
use serde::{Serialize, Serializer};
use sha2::{Digest, Sha256};
use tokio::sync::mpsc;
use tokio::task::spawn_blocking;

use super::encoded_body::EncodedBody;
use crate::error::Result;

const ROWS_PER_BATCH: usize = 100;
const MAX_QUEUED_BATCHES: usize = 8;

type JsonSerializer = serde_json::Serializer<BufWriter<BodyWriter>>;

struct BodyWriter {
    gzip: GzEncoder<Vec<u8>>,
    hasher: Sha256,
    json_length: usize,
}

pub async fn encode_value(value: impl Serialize + Send + 'static) -> Result<EncodedBody> {
    Ok(spawn_blocking(move || encode_json(|serializer| value.serialize(serializer))).await??)
}

/// Encodes `rows` as a JSON array while they arrive, so only the compressed result is ever whole
/// in memory.
pub async fn encode_rows<Row: Serialize + Send + 'static>(
    rows: BoxStream<'_, sqlx::Result<Row>>,
) -> Result<EncodedBody> {
    let (sender, mut receiver) = mpsc::channel::<Vec<Row>>(MAX_QUEUED_BATCHES);
    let encoding = spawn_blocking(move || {
        let rows = iter::from_fn(|| receiver.blocking_recv()).flatten();
        encode_json(|serializer| serializer.collect_seq(rows))
    });

    let mut batches = rows.try_chunks(ROWS_PER_BATCH);
    while let Some(batch) = batches
        .try_next()
        .await
        .map_err(|TryChunksError(_, error)| error)?
    {
        if sender.send(batch).await.is_err() {
            break;
        }
    }
    drop(sender);
    Ok(encoding.await??)
}

fn encode_json(
    write_json: impl FnOnce(&mut JsonSerializer) -> serde_json::Result<()>,
) -> anyhow::Result<EncodedBody> {
    let mut serializer = JsonSerializer::new(BufWriter::new(BodyWriter {
        gzip: GzEncoder::new(Vec::new(), Compression::default()),
        hasher: Sha256::new(),
        json_length: 0,
    }));
    write_json(&mut serializer)?;

    let buffered_writer = serializer.into_inner();
    let writer = buffered_writer.into_inner().map_err(io::Error::from)?;
    let digest = hex::encode(&writer.hasher.finalize()[..12]);
    let etag = format!("W/\"{digest}\"").parse()?;
    Ok(EncodedBody::new(
        writer.gzip.finish()?,
        writer.json_length,
        etag,
    ))
}

impl Write for BodyWriter {
    fn write(&mut self, json: &[u8]) -> io::Result<usize> {
        self.gzip.write_all(json)?;
        self.hasher.update(json);
        self.json_length += json.len();
        Ok(json.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        self.gzip.flush()
    }
}
