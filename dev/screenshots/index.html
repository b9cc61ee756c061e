<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Cordata scene</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/app.css" />
    <style>
      body {
        margin: 0;
      }
      .app {
        height: 100vh;
      }
      .status-bar,
      .home-bar {
        position: fixed;
        z-index: 1;
        pointer-events: none;
      }
      .status-bar {
        inset: 0 0 auto;
        display: flex;
        align-items: center;
        justify-content: space-between;
        height: env(safe-area-inset-top);
        padding: 0 28px;
        color: white;
        font: 15px Roboto-Medium;
      }
      .status-icons {
        font: 16px MaterialDesignIcons;
        letter-spacing: 4px;
      }
      .home-bar {
        bottom: 8px;
        left: calc(50% - 60px);
        width: 120px;
        height: min(4px, env(safe-area-inset-bottom));
        border-radius: 2px;
        background: #8b9388;
      }
    </style>
  </head>
  <body>
    <div class="app" id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <span id="time"></span><span class="status-icons">&#xF08BE;&#xF0081;</span>
    </div>
    <div class="home-bar"></div>
  </body>
</html>
