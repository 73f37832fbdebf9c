use std::net::SocketAddr;

use tokio::io::{AsyncReadExt, copy, copy_bidirectional};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

#[derive(Clone, Copy)]
pub enum ProxyMode {
    Forward,
    /// Closes each connection at once.
    Disconnect,
    /// Forwards the request, and closes the connection when the response begins.
    DropResponse,
    /// Keeps each connection open and forwards nothing.
    Stall,
}

/// A loopback TCP proxy that injects network faults.
pub struct TcpProxy {
    pub address: SocketAddr,
    mode: watch::Sender<ProxyMode>,
    stall: watch::Sender<()>,
}

impl TcpProxy {
    /// `upstream_address` is `host:port`.
    pub async fn start(upstream_address: impl ToString, mode: ProxyMode) -> Self {
        let upstream_address = upstream_address.to_string();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let proxy = Self {
            address: listener.local_addr().unwrap(),
            mode: watch::Sender::new(mode),
            stall: watch::Sender::new(()),
        };
        let (mode, stall) = (proxy.mode.clone(), proxy.stall.clone());
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let (mut mode, mut stall) = (mode.subscribe(), stall.subscribe());
                let connection = serve_connection(client, upstream_address.clone(), *mode.borrow());
                tokio::spawn(async move {
                    tokio::pin!(connection);
                    tokio::select! {
                        biased;
                        _ = mode.changed() => {}
                        _ = stall.changed() => std::future::pending().await,
                        _ = &mut connection => {}
                    }
                });
            }
        });
        proxy
    }

    /// Also closes all open connections.
    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }

    /// Stops forwarding on the open connections without closing them. New ones are not affected.
    pub fn stall_open_connections(&self) {
        self.stall.send_replace(());
    }
}

async fn serve_connection(
    mut client: TcpStream,
    upstream_address: String,
    mode: ProxyMode,
) -> std::io::Result<()> {
    match mode {
        ProxyMode::Disconnect => {}
        ProxyMode::Stall => std::future::pending().await,
        ProxyMode::Forward => {
            let mut upstream = TcpStream::connect(upstream_address).await?;
            copy_bidirectional(&mut client, &mut upstream).await?;
        }
        ProxyMode::DropResponse => {
            let (mut reader, mut writer) = TcpStream::connect(upstream_address).await?.into_split();
            tokio::select! {
                _ = copy(&mut client, &mut writer) => {}
                _ = reader.read_u8() => {}
            }
        }
    }
    Ok(())
}
