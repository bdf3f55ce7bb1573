.notification {
  position: fixed;
  z-index: 10;
  top: max(env(safe-area-inset-top), 8px);
  left: 8px;
  right: 8px;
  display: flex;
  align-items: center;
  padding: 0;
  border-radius: 22px;
  background: #3a3a3e;
  box-shadow: 0 8px 30px #0005;
}
.notification button {
  display: grid;
  flex: 1;
  gap: 2px;
  padding: 14px 18px;
  border: 0;
  background: none;
  color: #fff;
  font: inherit;
  font-size: 15px;
  text-align: left;
}
.notification .notification-action {
  flex: none;
  border-left: 1px solid #fff3;
  font-weight: 600;
}
