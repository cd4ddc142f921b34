.push-banner {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  max-width: 366px;
  margin: 0 auto;
  padding: 16px 24px;
  border: 0;
  border-radius: 16px;
  background: #262f40;
  box-shadow: 0 4px 16px rgb(0 0 0 / 30%);
  color: #fff;
  font: 600 15px system-ui;
  cursor: pointer;
}
