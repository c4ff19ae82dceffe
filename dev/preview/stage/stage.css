body {
  margin: 0;
}

.stage,
.one-phone {
  --brand: #0b5563;
  --action: #0b6b7c;
  --tint: #e0f1f3;
  --page: #f4f6f7;
  --line: #dfe6e9;
  --ink: #12222a;
  --muted: #55666f;
  color: var(--ink);
  font:
    14px/1.35 Roboto,
    sans-serif;

  :where(&) * {
    box-sizing: border-box;
    margin: 0;
  }

  :where(&) button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
}

.stage {
  display: grid;
  min-height: 100vh;
  background: #dde4e7;

  @media (min-width: 1140px) {
    grid-template-columns: 1fr 360px;

    .panel {
      height: 100vh;
    }
  }
}

.phones {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 2.5vw, 48px);
  padding: 12px 16px;

  figure {
    flex: 0 1 406px;
  }

  figcaption {
    margin-bottom: 6px;
    font-weight: 500;
    text-align: center;
  }
}

.handset {
  position: relative;
  height: clamp(560px, 100vh - 52px, 860px);
  overflow: hidden;
  border: 8px solid var(--ink);
  border-radius: 38px;
  background: var(--brand);
  box-shadow: 0 14px 36px rgb(18 34 42 / 22%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.system-overlay {
  position: absolute;
  inset: 0 0 auto;
  z-index: 10000;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 6px;
  height: 36px;
  padding: 0 20px;

  button {
    flex: 1;
    height: 100%;
    text-align: left;
  }

  span {
    padding: 4px 10px;
    border-radius: 12px;
    background: #ffc53d;
    font-size: 12px;
    font-weight: 500;
  }
}

.banner {
  display: grid;
  grid-template-columns: 1fr 44px;
  margin: 0 10px;
  overflow: hidden;
  border-radius: 18px;
  background: var(--page);
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);

  .two-lines {
    padding: 12px 16px;
  }

  @media (prefers-reduced-motion: no-preference) {
    animation: drop 0.25s ease-out;
  }
}

@keyframes drop {
  from {
    translate: 0 -120px;
  }
}
