use std::fs;
use std::path::PathBuf;

use super::TestServer;

/// The directory in which a local file store keeps attachments.
pub struct AttachmentStore(pub PathBuf);

impl TestServer {
    pub fn get_attachment_store(&self) -> AttachmentStore {
        AttachmentStore(self.directory.path().join("files/attachments"))
    }
}

impl AttachmentStore {
    pub fn count_files(&self) -> usize {
        fs::read_dir(&self.0).map_or(0, Iterator::count)
    }

    /// Replaces the directory with a regular file, which fails every operation even for root.
    pub fn start_outage(&self) {
        fs::create_dir_all(&self.0).unwrap();
        fs::rename(&self.0, self.0.with_extension("offline")).unwrap();
        fs::write(&self.0, "").unwrap();
    }

    pub fn end_outage(&self) {
        fs::remove_file(&self.0).unwrap();
        fs::rename(self.0.with_extension("offline"), &self.0).unwrap();
    }
}
